scientific_name: Asarum
family: Aristolochiaceae
common_names:
  de: Haselwurz
  en: Asarabaccas
intro:
  de: >-
    Kriechende, aromatisch riechende Waldbodenstauden, deren meiste Arten in Ostasien leben. Die
    einzige europäische Art fällt das ganze Jahr durch glänzendes Laub auf, während ihre Blüten
    verborgen bleiben.
  en: >-
    Creeping, aromatic perennials of the forest floor, most of whose species live in East Asia.
    The only European one is conspicuous all year for its glossy foliage, while its flowers stay
    hidden.
features:
  - organ: flower
    de: Blüten radiär, dreizipfelig, bodennah
    en: Flowers radial, three-lobed, close to the ground
  - organ: leaf
    de: Blätter paarweise, nierenförmig, wintergrün
    en: Leaves paired, kidney-shaped, evergreen
