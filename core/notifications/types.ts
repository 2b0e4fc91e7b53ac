export interface Notification {
  id: string;
  title: string;
  body: string;
  /** The `afterword://` link that a tap opens. */
  link: string;
  createdAt: number;
  readAt: number | null;
}
