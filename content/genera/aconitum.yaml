scientific_name: Aconitum
family: Ranunculaceae
common_names:
  de: Eisenhut
  en: Monk's-hoods
intro:
  de: >-
    Hohe, äußerst giftige Stauden der Bergwälder und Hochstaudenfluren. Ihre helmförmigen Blüten
    sind so genau auf Hummeln zugeschnitten, dass das Areal der Gattung innerhalb desjenigen ihrer
    Bestäuber liegt.
  en: >-
    Tall, extremely poisonous perennials of mountain woods and tall-herb stands. Their hooded
    flowers fit bumblebees so closely that the range of the genus lies within that of its pollinators.
features:
  - organ: flower
    de: Blüten zweiseitig symmetrisch, oberstes Blütenblatt ein Helm
    en: Flowers bilateral, the uppermost tepal forming a hood
  - organ: leaf
    de: Blätter wechselständig, handförmig geteilt
    en: Leaves alternate, palmately divided
  - organ: fruit
    de: Meist drei Bälge
    en: Usually three follicles
