/** Chat replies are shown as Markdown, and what they quote of the user's must stay plain text. */
export const escapeMarkdown = (text) => text.replace(/[\\`*_~[\]<>&]/g, '\\$&');
