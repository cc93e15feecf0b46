export const capture = {
  photo: {
    name: 'Photo of the board',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    unavailable: 'The photo didn’t load. It needs a connection the first time.',
    load: 'Load photo',
  },
};
