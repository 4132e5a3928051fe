export type TasksParams = {
  TaskList: undefined;
  /** Without an id it adds a task. */
  TaskEditor: { taskId: string } | undefined;
};
