/** The preview's port is the one of `npm run dev`, so that a running preview is reused. The others are the tests' own. */
export const PORTS = { preview: 8082, server: 8010, fakeServices: 8011, smtp: 1035, mailInbox: 1090 };

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const SERVER_URL = `http://localhost:${PORTS.server}`;
export const FAKE_SERVICES_URL = `http://localhost:${PORTS.fakeServices}`;
export const MAIL_INBOX_URL = `http://127.0.0.1:${PORTS.mailInbox}`;
