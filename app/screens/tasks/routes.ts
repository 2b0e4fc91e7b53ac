import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {TaskEditScreen} from './edit/TaskEditScreen';

export interface TaskEditParams {
  /** Without it, the screen creates a task from the other parameters. */
  taskId?: string;
  contactId?: string;
  title?: string;
  /** Any instant of the day on which the new task is due. */
  dueDay?: number;
  /** The transcript segment that the new task comes from. */
  source?: {interactionId: string; startMs: number; text: string};
}

export type TasksParamList = {
  TaskEdit: TaskEditParams | undefined;
};

export const tasksScreens: ScreenDefinitions<TasksParamList> = {
  TaskEdit: {component: TaskEditScreen, linkPath: 'tasks/:taskId', isModal: true},
};
