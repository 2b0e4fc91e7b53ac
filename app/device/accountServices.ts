export type AccountDeviceServices = object;
