export const withCommas = number =>
  String(number).replace(/\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );

export const countOf = (count, one, many = `${one}s`) =>
  `${withCommas(count)} ${count === 1 ? one : many}`;
