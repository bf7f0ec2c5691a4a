/** The interface for paid features. This release has none; a later one would implement it on the app stores' billing. */
export const defineEntitlements = ({ getStatus, purchase }) => Object.freeze({ getStatus, purchase })
