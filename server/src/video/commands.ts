import type { Command } from 'commander';
import { withContext } from '../cli/withContext';
import { loadVideo, removeVideo } from './store';

export function videoCommands(program: Command): void {
  const video = program.command('video').description('manage the exam video');

  video
    .command('load')
    .description('make a file the exam video of every school; on bad input nothing changes')
    .argument('<file>', 'an MP4 file; H.264 with AAC sound plays on every device')
    .action(async (file: string) => {
      await withContext((context) => loadVideo(context, file));
      console.log('The exam video is loaded.');
    });

  video
    .command('remove')
    .description('delete the exam video')
    .action(async () => {
      console.log((await withContext(removeVideo)) ? 'The exam video is removed.' : 'No exam video was loaded.');
    });
}
