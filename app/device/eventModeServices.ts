export type EventModeDeviceServices = object;
