/** Removes the listener whose registration returned it. */
export type Unsubscribe = () => void;
