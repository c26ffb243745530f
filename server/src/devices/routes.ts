export function registerDeviceRoutes(): void {}
