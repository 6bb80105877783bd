/** Outlives a reload, and no other tab sees it: two would take the camera from each other in turn. */
export const tabStorage = {
  getItem: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  setItem: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
