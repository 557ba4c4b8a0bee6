import { SETTING_MEANINGS } from '../settings.js';
import { backup, restore } from './backups.js';
import { serve } from './serve.js';
import { signInLink } from './signInLink.js';

/** A command's `run(settings, ...operands)` gives the text to print. */
export const COMMANDS = { serve, backup, restore, 'sign-in-link': signInLink };

export const usageOf = (name) => [name, ...COMMANDS[name].operands].join(' ');

const table = (rows) => rows.map(([name, meaning]) => `  ${name.padEnd(22)}${meaning}`).join('\n');

export const helpText = () => `Usage: roof-leak [COMMAND]

Commands:
${table(Object.entries(COMMANDS).map(([name, { summary }]) => [usageOf(name), summary]))}

Options:
${table([
  ['-h, --help', 'print this text'],
  ['-v, --version', 'print the version'],
])}

Settings, which every command reads from the environment:
${table(SETTING_MEANINGS)}`;
