#!/usr/bin/env node
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { COMMANDS, helpText, usageOf } from './commands/index.js';
import { readSettings } from './settings.js';

const OPTIONS = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } };

function fail(exitCode, message) {
  console.error(message);
  process.exit(exitCode);
}

const misuse = (message) => fail(2, `${message}\nSee roof-leak --help.`);

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    misuse(error.message.split('. ')[0]);
  }
}

async function runCommand(name = 'serve', ...operands) {
  if (!Object.hasOwn(COMMANDS, name)) misuse(`Unknown command '${name}'`);
  const command = COMMANDS[name];
  if (operands.length !== command.operands.length) misuse(`Usage: roof-leak ${usageOf(name)}`);
  try {
    const settings = readSettings(process.env);
    const { run } = await command.load();
    console.log(await run(settings, ...operands));
  } catch (error) {
    fail(1, `${command.failure}: ${error.message || error.code}`);
  }
}

const { values, positionals } = readArguments();
if (values.help) console.log(helpText());
else if (values.version) console.log(createRequire(import.meta.url)('../package.json').version);
else await runCommand(...positionals);
