/** Union-find over strings. A set's representative is its smallest member, whatever the order of unions. */
export class DisjointSets {
  private readonly parents = new Map<string, string>();

  findRepresentative(member: string): string {
    let current = member;
    for (
      let parent = this.parents.get(current);
      parent !== undefined;
      parent = this.parents.get(current)
    ) {
      // Path splitting keeps the trees shallow.
      this.parents.set(current, this.parents.get(parent) ?? parent);
      current = parent;
    }
    return current;
  }

  joinMembers(members: readonly string[]): void {
    const representatives = members.map((member) => this.findRepresentative(member)).sort();
    const smallest = representatives[0];
    for (const representative of representatives) {
      if (smallest !== undefined && representative !== smallest)
        this.parents.set(representative, smallest);
    }
  }
}
