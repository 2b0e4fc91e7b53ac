import type {ScreenDefinitions} from '../../navigation/screenDefinitions';
import {TaskEditScreen} from './TaskEditScreen';

export interface TaskEditParams {
  /** Without it, the screen creates a task from the other parameters. */
  taskId?: string;
  contactId?: string;
  title?: string;
  /** The transcript segment that the new task comes from. */
  source?: {interactionId: string; startMs: number; text: string};
}

export type TasksParamList = {
  TaskEdit: TaskEditParams | undefined;
};

export const tasksScreens: ScreenDefinitions<TasksParamList> = {
  TaskEdit: {component: TaskEditScreen, linkPath: 'tasks/:taskId', isModal: true},
};
