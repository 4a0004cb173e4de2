// Apart from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = 8100;
export const PREVIEW_PORT = 8182;

/** Where the SMTP sink of the browser tests writes each mail, as an .eml file. */
export const MAIL_DIRECTORY = 'build/test/mail';
