/** The mail interface, delivering to `onMessage` in place of an SMTP server. */
export const localMail = (onMessage) => ({ send: async (message) => onMessage(message) })
