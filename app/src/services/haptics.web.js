const stayStill = () => {};

export const haptics = {
  medium: stayStill,
  heavy: stayStill,
  success: stayStill,
  failure: stayStill,
};
