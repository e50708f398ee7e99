import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SOUND_FILE_NAMES } from './sound-file-names';

function readProjectFile(relativePath, encoding) {
  return readFileSync(path.join(__dirname, '../../..', relativePath), encoding);
}

describe.each(Object.values(SOUND_FILE_NAMES))('%s', fileName => {
  it('has an up-to-date copy in the Android project', () => {
    expect(
      readProjectFile(`android/app/src/main/res/raw/${fileName}`, 'base64'),
    ).toBe(readProjectFile(`assets/sounds/${fileName}`, 'base64'));
  });

  it('is a resource of the iOS project', () => {
    expect(
      readProjectFile('ios/TapAboard.xcodeproj/project.pbxproj', 'utf8'),
    ).toContain(`${fileName} in Resources`);
  });
});
