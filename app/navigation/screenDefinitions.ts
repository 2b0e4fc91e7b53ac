import type {ComponentType} from 'react';

export interface ScreenDefinition {
  component: ComponentType<never>;
  /** The path after `afterword://` that opens the screen, such as `contacts/:contactId`. */
  linkPath?: string;
  /** Slides up from the bottom, as forms do. */
  isModal?: boolean;
}

export type ScreenDefinitions<ParamList> = Record<keyof ParamList, ScreenDefinition>;
