// Runs the steps of a native build that need no SDK: autolinking and codegen, for both platforms.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const CODEGEN_DIRECTORY = 'build/codegen';

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(execFileSync('react-native', ['config']));
  const libraries = Object.values(dependencies);

  for (const platform of ['ios', 'android']) {
    if (!project[platform]) {
      throw new Error(`Autolinking found no project for platform=${platform}.`);
    }
    const unlinkedLibrary = libraries.find((library) => !library.platforms[platform]);
    if (unlinkedLibrary) {
      throw new Error(`${unlinkedLibrary.name} is not linked for platform=${platform}.`);
    }
    console.log(`Autolinking found ${libraries.length} libraries for ${platform}.`);
  }
}

function runCodegen() {
  fs.rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync('react-native', ['codegen', '--outputPath', CODEGEN_DIRECTORY], {
    stdio: 'inherit',
  });
}

checkAutolinking();
runCodegen();
