/** The phone app is on the device already, and so is its storage. */
export const useOfflineWebsite: (keepsData: boolean) => void = () => {};
