/** One thing that a native project must declare. */
export interface Need<Project> {
  description: string;
  isMet: (project: Project) => boolean;
}

export interface NeedsTable<Project> {
  always: Need<Project>[];
  /** Applies once the library has code in the bundle. */
  byLibrary: Record<string, Need<Project>[]>;
}

export function unmetNeeds<Project>(table: NeedsTable<Project>, project: Project, libraries: string[]): string[] {
  const unmet = (owner: string, needs: Need<Project>[]): string[] =>
    needs.filter((need) => !need.isMet(project)).map((need) => `${owner} needs ${need.description}`);
  return [...unmet('The app', table.always), ...libraries.flatMap((name) => unmet(name, table.byLibrary[name] ?? []))];
}
