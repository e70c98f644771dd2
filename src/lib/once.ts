/** Remembers what `make` gave for each key. */
export function once<K, V>(make: (key: K) => V): (key: K) => V {
  const made = new Map<K, V>();
  return key => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as V;
  };
}

/** Remembers what `make` gave for each object, for as long as that object lives. */
export function oncePerObject<K extends object, V extends object | string>(
  make: (key: K) => V
): (key: K) => V {
  const made = new WeakMap<K, V>();
  return key => {
    let value = made.get(key);
    if (value === undefined) made.set(key, (value = make(key)));
    return value;
  };
}

/** Remembers what `make` gave for its latest arguments. */
export function untilChanged<A extends unknown[], V>(make: (...given: A) => V): (...given: A) => V {
  let latest: { readonly given: A; readonly made: V } | undefined;
  return (...given) => {
    if (!latest?.given.every((one, place) => one === given[place]))
      latest = { given, made: make(...given) };
    return latest.made;
  };
}
