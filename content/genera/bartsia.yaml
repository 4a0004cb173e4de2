scientific_name: Bartsia
family: Orobanchaceae
common_names:
  de: Alpenhelm
  en: Bartsias
intro:
  de: >-
    In heutiger Umgrenzung enthält die Gattung nur eine arktisch-alpine Art; die früher hierher
    gestellten Andenpflanzen wurden abgetrennt. Im Gegensatz zu den verwandten Augen- und Zahntrosten
    überdauert sie mit einem Wurzelstock.
  en: >-
    As now defined, the genus holds just one arctic-alpine species; the Andean plants once placed
    here have been split off. In contrast to the related eyebrights and red bartsias, it persists
    by a rootstock.
features:
  - organ: flower
    de: Blüten dunkelviolett, lang röhrig, mit vierzipfligem Kelch
    en: Flowers dark violet, long-tubed, with a four-lobed calyx
  - organ: leaf
    de: Blätter gegenständig, ungeteilt, die oberen gefärbt
    en: Leaves opposite, undivided, the upper ones coloured
