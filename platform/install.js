// A phone app is installed already, and the system never clears its storage.

export const askToKeepStorage = async () => true;

export const watchInstallOffer = () => () => {};

export const installMethod = () => null;

export async function install() {}
