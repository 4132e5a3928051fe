export type TasksParams = {
  /** Without an id it adds a task. */
  TaskEditor: { taskId: string } | undefined;
};
