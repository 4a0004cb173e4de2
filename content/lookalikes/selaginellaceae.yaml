- species: [Selaginella selaginoides, Huperzia selago]
  differences:
    - character:
        de: Blätter
        en: Leaves
      first:
        de: 2–3 mm, weich, fransig gezähnt
        en: 2–3 mm, soft, fringed with teeth
      second:
        de: 5–8 mm, steif, fast ganzrandig
        en: 5–8 mm, stiff, almost entire
