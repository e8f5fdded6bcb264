import { AdditiveBlending, BackSide, ShaderMaterial } from 'three';

const VERTEX_SHADER = `
  varying vec3 vOrbColor;
  varying vec3 vViewNormal;
  varying vec3 vViewPosition;
  void main() {
    vec4 viewPosition = modelViewMatrix * instanceMatrix * vec4(position, 1.0);
    vOrbColor = instanceColor;
    vViewNormal = normalMatrix * normal;
    vViewPosition = viewPosition.xyz;
    gl_Position = projectionMatrix * viewPosition;
  }
`;

/** `brightness` is GLSL over `offset`: 0 at the centre of a sphere as it is seen, and 1 at its rim. */
function createFragmentShader(brightness: string): string {
  return `
    varying vec3 vOrbColor;
    varying vec3 vViewNormal;
    varying vec3 vViewPosition;
    void main() {
      float offset = min(1.0, length(cross(normalize(vViewNormal), normalize(vViewPosition))));
      gl_FragColor = vec4(vOrbColor, 1.0);
      #include <colorspace_fragment>
      gl_FragColor.rgb *= ${brightness};
    }
  `;
}

/** A bright core inside a bright ring. */
export function createOrbMaterial(): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: createFragmentShader(
      '1.0 - 0.76 * (smoothstep(0.4, 0.56, offset) - smoothstep(0.74, 0.9, offset))',
    ),
  });
}

export function createGlowMaterial(): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: createFragmentShader('0.9 * (1.0 - offset) * (1.0 - offset)'),
    blending: AdditiveBlending,
    // The orb hides the far side of its glow, and so keeps its own colour.
    side: BackSide,
    transparent: true,
    depthWrite: false,
  });
}
