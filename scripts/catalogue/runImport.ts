// Usage: npm run import:catalogue [-- <content directory>]
import { DEFAULT_CONTENT_DIRECTORY, importCatalogue } from './importCatalogue';

async function runImport(contentDirectory = DEFAULT_CONTENT_DIRECTORY): Promise<void> {
  const { quizzes, games, videos, challengePrompts } = await importCatalogue(contentDirectory, Date.now());
  console.log(
    `Imported ${quizzes.length} quizzes, ${games.length} games, ${videos.length} videos and ${challengePrompts.length} challenge prompts.`,
  );
}

runImport(process.argv[2]).catch((error: Error) => {
  console.error(`${error.message}\nNothing was imported.`);
  process.exitCode = 1;
});
