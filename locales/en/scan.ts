import type * as de from '../de';

export const scan: typeof de.scan = {
  page: 'Page {{pageNumber}}',
  retakePage: 'Retake page {{pageNumber}}',
  chooseFromGallery: 'Choose from gallery',
  choosePdf: 'Choose a PDF',
  useCamera: 'Use the camera',
  openSettings: 'Open settings',
  secondDismissal: 'A second dismissal has its own deadline and needs its own case.',
  sources: { camera: 'Camera', gallery: 'Gallery', pdf: 'PDF' },
  camera: {
    title: 'Page {{pageNumber}} of {{maxPageCount}}',
    hint: 'Fit the whole page and signature',
    capture: 'Take photo',
    done: 'Done ({{pageCount}})',
    torchOn: 'Turn light on',
    torchOff: 'Turn light off',
  },
  denied: {
    title: 'No access to the camera',
    message: 'Allow access in the settings, or choose a photo that you have already taken.',
  },
  failed: {
    title: 'The camera won’t start',
    message: 'Another app may be using it. You can also choose a photo or a PDF.',
  },
  empty: {
    title: 'Add your letter',
    message: 'Up to six pages, as photos or a PDF of 20\u00A0MB at most.',
  },
  pages: {
    title: 'Your pages',
    explanation_one: 'Is it all readable, including the signature?',
    explanation_other:
      'Is everything easy to read, with the signature included? Hold and drag a page to reorder.',
    add: 'Add a page',
    limitReached: 'Six pages is the maximum. Remove one to add another.',
    cropPage: 'Crop and rotate page {{pageNumber}}',
    openMenu: 'Actions for page {{pageNumber}}',
    retake: 'Retake',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    remove: 'Remove',
    removeTitle: 'Remove this page?',
    removeMessage: 'It will no longer be part of this letter. Your answers are kept.',
    refused: 'Refused',
  },
  crop: {
    title: 'Crop and rotate',
    hint: 'Keep the text and the signature inside the frame.',
    rotate: 'Rotate',
    apply: 'Apply',
    corners: {
      top: { left: 'Top left corner', right: 'Top right corner' },
      bottom: { left: 'Bottom left corner', right: 'Bottom right corner' },
    },
  },
  problems: {
    blurred: { label: 'Blurred', advice: 'The photo is blurred. Hold the phone still.' },
    dark: { label: 'Too dark', advice: 'The photo is too dark. Turn on a light.' },
    cut_off: { label: 'Cut off', advice: 'The text is cut off. Capture the whole page.' },
    no_text: { label: 'No text', advice: 'We found no text. Is it the right page?' },
  },
};
