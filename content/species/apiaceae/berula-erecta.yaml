id: 95
scientific_name: Berula erecta
author: (Huds.) Coville
synonyms: [Sium erectum]
common_names:
  de: Berle
  de_ch: Kleiner Merk
  en: Lesser Water-parsnip
levels: [SILVER]
height_cm: [30, 80]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Gilt als giftig, besonders für Vieh, und wird mit der Brunnenkresse verwechselt.
  en: Regarded as poisonous, especially to livestock, and mistaken for Water-cress.
key_features:
  - organ: leaf
    de: Blätter einfach gefiedert, Stiel unten mit hellem Ring
    en: Leaves once pinnate, with a pale ring low on the stalk
  - organ: flower
    de: Dolden blattgegenständig, Hüllblätter oft fiederspaltig
    en: Umbels opposite the leaves, bracts often lobed
  - organ: habitat
    de: In Bächen und Gräben, oft untergetaucht
    en: In streams and ditches, often submerged
morphology:
  de: >-
    Die kahle, Ausläufer bildende Wasserpflanze hat runde, hohle, fein gerillte Stängel. Ihre
    Blätter sind einfach gefiedert mit vier bis neun Paaren sitzender, eiförmiger, ungleich gesägter
    Fiedern. Die kurz gestielten, 10- bis 20-strahligen Dolden stehen einem Blatt gegenüber. Hülle
    und Hüllchen sind laubartig und oft eingeschnitten, die Früchte fast kugelig.
  en: >-
    This hairless, runner-forming water plant has round, hollow, finely grooved stems. Its leaves
    are once pinnate with four to nine pairs of sessile, ovate, unevenly serrate leaflets. The
    short-stalked umbels of 10 to 20 rays stand opposite a leaf. Bracts and bracteoles are leafy
    and often cut, and the fruits almost globular.
facts:
  de: >-
    In klaren, kalkreichen Bächen bildet sie wintergrüne Unterwasserpolster, die in starker Strömung
    nie blühen. Zerrieben riecht sie nach Sellerie. Der Ring am Blattstiel markiert die Stelle
    eines verkümmerten Fiederpaars.
  en: >-
    In clear, lime-rich streams it forms wintergreen underwater beds that never flower in a strong
    current. Crushed, it smells of celery. The ring on the leaf stalk marks the position of a
    vestigial pair of leaflets.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [8_to_15, over_15]
  umbel_bracts: [several, divided]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [serrate]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, asymmetric]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  leaflet_count: [10_to_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  stem_interior: [hollow]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [water]
  altitude: [colline]
  soil_moisture: [wet]
  soil_reaction: [calcareous, neutral]
  light: [sun]
