import { styleText } from 'node:util';

import type { Mail } from '../backend/smtpSink';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoAccounts';

export function printLine(source: string, line: string): void {
  if (line.trim()) console.log(`${styleText('dim', source.padEnd(8))}${line}`);
}

export function printMail(mail: Mail): void {
  printLine('mail', `To ${mail.recipients.join(', ')}: ${mail.subject}`);
  for (const link of mail.links) printLine('mail', link);
}

export function printSummary(addressesByName: Record<string, string>): void {
  const lines = [
    styleText('bold', 'Evenday is running. Ctrl-C stops it.'),
    '',
    ...Object.entries(addressesByName).map(([name, address]) => `  ${name.padEnd(11)}${address}`),
    '',
    `  Demo logins, all with the password ${styleText('bold', DEMO_PASSWORD)}`,
    ...DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(24)}${description}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}
