@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own grey would win over `placeholderTextColor`, and is too pale to read. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
