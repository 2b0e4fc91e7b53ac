export type ImportDeviceServices = object;
