/** A phone runs the app only once. */
export const holdGarden = async (_takesOver: boolean) => true;
