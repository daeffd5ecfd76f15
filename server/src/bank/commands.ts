import type { Command } from 'commander';

export function bankCommands(_program: Command): void {}
