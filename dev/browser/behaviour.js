/** What each stand-in can be set to do. The first choice is the default. */
export const BEHAVIOURS = {
  drive: {
    label: 'Cloud drive',
    choices: ['working', 'slow', 'unreachable', 'refusing', 'patchy'],
  },
  folderPicker: { label: 'Folder picker', choices: ['drive', 'phone', 'cancelled'] },
  unlock: { label: 'Unlock attempt', choices: ['passed', 'failed', 'cancelled', 'lockedOut'] },
  passcode: { label: 'Phone passcode', choices: ['set', 'none'] },
  camera: { label: 'Camera permission', choices: ['granted', 'denied'] },
  database: { label: 'Database', choices: ['working', 'failsToSave', 'failsToOpen', 'newer'] },
  disk: { label: 'Disk', choices: ['roomy', 'nearlyFull', 'full'] },
  text: { label: 'Text size, after a reload', choices: ['normal', 'large'] },
  output: { label: 'Print and share', choices: ['working', 'failing'] },
};

export const behaviourOf = (name) =>
  localStorage.getItem(`standIn.${name}`) ?? BEHAVIOURS[name].choices[0];

export const setBehaviour = (name, choice) => localStorage.setItem(`standIn.${name}`, choice);
