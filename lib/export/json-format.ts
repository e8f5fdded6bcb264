/** Raise it only for a change that older readers would misread. They ignore unknown fields. */
export const JSON_FORMAT_VERSION = 1;

/** Identifies an export of any format version. */
export const JSON_GENERATOR = 'Hopsight';
