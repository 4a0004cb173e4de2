scientific_name: Pimpinella
family: Apiaceae
common_names:
  de: Bibernellen
  en: Burnet-saxifrages
intro:
  de: >-
    Eine große Gattung der Alten Welt, zu der auch der Anis gehört. Die heimischen Arten sind
    Wiesenstauden, deren Blätter sich von unten nach oben stark verändern. Man unterscheidet sie
    am besten am Stängel.
  en: >-
    A large Old World genus that also includes anise. The native species are meadow perennials
    whose leaves change markedly from the base upwards. They are best told apart by the stem.
features:
  - organ: leaf
    de: Grundblätter einfach gefiedert
    en: Basal leaves once pinnate
  - organ: flower
    de: Weiß oder rosa, ohne Hülle und Hüllchen
    en: White or pink, without bracts or bracteoles
  - organ: fruit
    de: Klein, eiförmig, fein gerippt
    en: Small, ovoid, finely ribbed
