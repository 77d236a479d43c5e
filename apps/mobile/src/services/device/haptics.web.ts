const still = () => {};

export const haptics = { tick: still, success: still, refusal: still };
