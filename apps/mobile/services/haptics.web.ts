const nothing = (): void => {};

export const haptics = { tap: nothing, success: nothing, warning: nothing };
