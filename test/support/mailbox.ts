import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { Mail } from '../../dev/backend/smtpSink';

/** Mail passes through files, because the sink and the tests run in different processes. */
export function storeMail(mailDirectory: string, mail: Mail): void {
  mkdirSync(mailDirectory, { recursive: true });
  // The rename keeps a reader from seeing a partial file.
  const temporaryPath = `${mailDirectory}.partial`;
  writeFileSync(temporaryPath, JSON.stringify(mail));
  const fileName = `${String(readdirSync(mailDirectory).length).padStart(6, '0')}.json`;
  renameSync(temporaryPath, path.join(mailDirectory, fileName));
}

/** Returns the mail sent to `recipient`, oldest first. */
export function readMail(mailDirectory: string, recipient: string): Mail[] {
  if (!existsSync(mailDirectory)) return [];
  return readdirSync(mailDirectory)
    .sort()
    .map((name): Mail => JSON.parse(readFileSync(path.join(mailDirectory, name), 'utf8')))
    .filter(mail => mail.recipients.includes(recipient));
}
