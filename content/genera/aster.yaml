scientific_name: Aster
family: Asteraceae
common_names:
  de: Astern
  en: Asters
intro:
  de: >-
    Die namengebende Gattung der Familie umfasst Stauden mit sternförmigen Köpfen. Im hier verwendeten
    weiten Sinn zählt auch das Alpenmaßlieb dazu; die verwilderten amerikanischen Herbstastern
    stellt man heute meist zu Symphyotrichum.
  en: >-
    The genus that names the family consists of perennials with star-like heads. In the broad
    sense used here it includes Bellidiastrum; the naturalised American Michaelmas daisies are
    now usually placed in Symphyotrichum.
features:
  - organ: flower
    de: Zungen einreihig, violett, blau oder weiß, Scheibe gelb
    en: Rays in one row, violet, blue or white, disc yellow
  - organ: leaf
    de: Blätter ungeteilt, wechsel- oder grundständig
    en: Leaves undivided, alternate or basal
  - organ: fruit
    de: Früchte abgeflacht, mit Haarpappus
    en: Fruits flattened, with a pappus of hairs
