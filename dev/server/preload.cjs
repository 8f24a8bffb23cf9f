// The preview needs nothing from Expo's servers, so it starts without a network.
process.env.EXPO_OFFLINE ??= "1";

// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};
