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
    de: Dolden weiß oder rosa, ohne Hülle und Hüllchen
    en: Umbels white or pink, without bracts or bracteoles
  - organ: fruit
    de: Früchte klein, eiförmig, fein gerippt
    en: Fruits small, ovoid, finely ribbed
