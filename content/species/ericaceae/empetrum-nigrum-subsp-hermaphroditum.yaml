id: 255
scientific_name: Empetrum nigrum subsp. hermaphroditum
author: (Hagerup) Böcher
synonyms: [Empetrum hermaphroditum]
common_names:
  de: Zwittrige Krähenbeere
  de_ch: Zwittrige Krähenbeere
  en: Mountain Crowberry
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter dick nadelförmig, unterseits mit weißer Längslinie
    en: Leaves like plump needles, with a white line beneath
  - organ: fruit
    de: Schwarze, kugelige, fast sitzende Steinfrucht
    en: Black, globular, almost stalkless drupe
morphology:
  de: >-
    Der dichte, immergrüne Zwergstrauch hat aufsteigende, kaum wurzelnde Zweige, die jung grün
    sind. Die glänzenden, 4–6 mm langen Blätter stehen wechselständig bis fast quirlig und sind
    zu hohlen Röhrchen umgerollt. Winzige, dunkelrote, dreizählige Blüten sitzen in den Achseln.
    Am Grund der Frucht haften oft noch vertrocknete Staubblätter.
  en: >-
    This dense evergreen dwarf shrub has ascending, scarcely rooting twigs that are green when
    young. The glossy leaves, 4–6 mm long, are alternate to almost whorled and rolled into hollow
    tubes. Minute dark red, three-parted flowers sit in the axils. Withered stamens often still
    cling to the base of the fruit.
facts:
  de: >-
    Mit der Rauschbeere bildet sie Heiden auf saurem Rohhumus über der Waldgrenze und hemmt mit
    Blattstoffen die Keimung anderer Pflanzen. Dank zwittriger Blüten fruchtet sie reicher als
    die zweihäusige Unterart des Tieflands.
  en: >-
    With Bog Bilberry it forms heaths on acid raw humus above the treeline, and chemicals from
    its leaves inhibit the germination of other plants. Bisexual flowers let it fruit more freely
    than the dioecious lowland subspecies.
traits:
  plant_group: [woody]
  growth_form: [dwarf_shrub]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [red, purple]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_count: [one, 2_to_5]
  stamen_count: [one_to_three]
  flower_sex: [bisexual]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate, whorled]
  leaf_shape: [needle]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, rolled]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless, glandular]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [black]
  habitat: [heath]
  altitude: [subalpine, alpine]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun]
