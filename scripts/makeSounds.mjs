// Synthesises the two sounds, for the browser and iOS (assets) and for Android (res/raw).
import {mkdirSync, writeFileSync} from 'node:fs';

const RATE = 16000;
const FOLDERS = ['assets/sounds', 'android/app/src/main/res/raw'];
const SOUNDS = {
  check: {
    seconds: 0.16,
    notes: [
      [880, 0],
      [1318.5, 0.04],
    ],
    decay: 38,
  },
  celebrate: {
    seconds: 0.7,
    notes: [
      [523.25, 0],
      [659.25, 0.09],
      [784, 0.18],
      [1046.5, 0.27],
    ],
    decay: 11,
  },
};

function sampleAt(time, {notes, decay}) {
  return notes.reduce((sum, [hertz, start]) => {
    const age = Math.max(0, time - start);
    const envelope = Math.min(1, age / 0.004) * Math.exp(-decay * age);
    return sum + 0.3 * envelope * Math.sin(2 * Math.PI * hertz * age);
  }, 0);
}

/** 16-bit mono PCM. */
function wav(sound) {
  const count = Math.round(sound.seconds * RATE);
  const file = Buffer.alloc(44 + count * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(count * 2, 40);
  for (let index = 0; index < count; index++) {
    file.writeInt16LE(
      Math.round(32767 * sampleAt(index / RATE, sound)),
      44 + index * 2,
    );
  }
  return file;
}

for (const folder of FOLDERS) {
  mkdirSync(folder, {recursive: true});
  for (const [name, sound] of Object.entries(SOUNDS)) {
    writeFileSync(`${folder}/${name}.wav`, wav(sound));
  }
}
