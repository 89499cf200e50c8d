// Metro's server calls Promise.withResolvers, which Node 20 lacks. See docs/workarounds.md.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new this((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};
