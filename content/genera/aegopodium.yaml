scientific_name: Aegopodium
family: Apiaceae
common_names:
  de: Giersch
  en: Ground-elders
intro:
  de: >-
    Eine kleine eurasische Gattung mit nur einer mitteleuropäischen Art. Anders als die meisten
    Doldenblütler breitet sie sich vor allem durch Ausläufer aus und bildet im Schatten oft blütenlose
    Blattteppiche.
  en: >-
    A small Eurasian genus with only one Central European species. Unlike most umbellifers it
    spreads chiefly by runners, and in shade it often forms carpets of leaves that never flower.
features:
  - organ: leaf
    de: Blätter ein- bis zweifach dreizählig, mit breiten Teilblättern
    en: Leaves once or twice ternate, with broad leaflets
  - organ: flower
    de: Hülle und Hüllchen fehlen
    en: Bracts and bracteoles absent
  - organ: fruit
    de: Früchte eiförmig, fein gerippt, ungeflügelt
    en: Fruits ovoid, finely ribbed, unwinged
