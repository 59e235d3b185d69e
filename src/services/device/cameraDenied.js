export const cameraDenied = () =>
  Object.assign(new Error('The camera is not allowed.'), { code: 'camera_denied' });
