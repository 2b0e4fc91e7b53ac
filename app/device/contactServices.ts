export type ContactDeviceServices = object;
