import type { Command } from 'commander';

export function videoCommands(_program: Command): void {}
