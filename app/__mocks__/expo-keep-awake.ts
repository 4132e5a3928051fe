export const useKeepAwake = jest.fn();
