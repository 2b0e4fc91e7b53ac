export type IntegrationDeviceServices = object;
