/** A closed browser cannot notify, so only the phone app keeps a reminder. */
export const keepReminder = () => () => {};
